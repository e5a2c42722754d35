import { config } from 'zod';

// zod otherwise probes `new Function`, which the Content-Security-Policy reports as a violation.
config({ jitless: true });
