import { createHash } from 'node:crypto';

import { defineConfig, type Plugin } from 'vite';
import { viteSingleFile } from 'vite-plugin-singlefile';

const CHARSET = '<meta charset="utf-8" />';

/** Lets the built page use its own inline parts, and load or send nothing else. */
const contentSecurityPolicy: Plugin = {
  name: 'content-security-policy',
  enforce: 'post',
  generateBundle: {
    // By then vite-plugin-singlefile has inlined the script that the policy names by its hash.
    order: 'post',
    handler(_, bundle) {
      const page = bundle['index.html'];
      if (page?.type !== 'asset') throw new Error('The build has no index.html');
      page.source = withPolicy(String(page.source));
    },
  },
};

function withPolicy(html: string): string {
  const script = /<script\b[^>]*>(.*?)<\/script>/s.exec(html)?.[1];
  if (!script || !html.includes(CHARSET)) throw new Error('The page lacks its script or charset');

  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    // The report brings a style of its own into a frame, which inherits this policy.
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return html.replace(
    CHARSET,
    `${CHARSET}<meta http-equiv="Content-Security-Policy" content="${policy}" />`,
  );
}

export default defineConfig({
  resolve: { tsconfigPaths: true },
  build: { modulePreload: false },
  plugins: [viteSingleFile(), contentSecurityPolicy],
});
