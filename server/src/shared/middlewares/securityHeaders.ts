import helmet from 'helmet';

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    // helmet's defaults include upgrade-insecure-requests, which breaks a plain-HTTP clinic LAN.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // react-native-web and expo-font create style elements at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      // Bugsnag chooses between its two hosts by the API key's prefix.
      connectSrc: ["'self'", 'https://notify.bugsnag.com', 'https://notify.bugsnag.smartbear.com'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: 'deny' },
});
