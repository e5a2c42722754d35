import Handlebars from 'handlebars';

export interface CodeMailContent {
  subject: string;
  introduction: string;
  actionLabel: string;
  code: string;
  link: string;
  lifetime: string;
}

const FOOTER =
  'The code works once and lasts {{lifetime}}. If you did not expect this mail, ignore it.';

export const renderCodeMailText = Handlebars.compile<CodeMailContent>(
  `{{introduction}}

Your code: {{code}}

Type it in Turnwell, or open this link:
{{link}}

${FOOTER}
`,
  { noEscape: true },
);

export const renderCodeMailHtml = Handlebars.compile<CodeMailContent>(`<!doctype html>
<html lang="en">
  <body style="margin:0;padding:24px;background:#F5F7FB;color:#0F182A;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:480px;margin:auto;padding:32px;background:#FFFFFF;border-radius:20px">
      <h1 style="margin:0;font-size:28px;color:#1B2A4A">Turnwell</h1>
      <p>{{introduction}}</p>
      <p><a href="{{link}}" style="display:inline-block;padding:14px 24px;border-radius:14px;background:#F4795B;color:#1B2A4A;font-weight:700;text-decoration:none">{{actionLabel}}</a></p>
      <p>Or type this code in the app:</p>
      <p style="font:700 28px monospace;letter-spacing:4px">{{code}}</p>
      <p style="color:#5B6B8A;font-size:14px">${FOOTER}</p>
    </div>
  </body>
</html>
`);
