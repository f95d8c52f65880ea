// Expo prints the address for a phone, but not this one.
const port = process.env.RCT_METRO_PORT ?? '8081';
const preview = `http://localhost:${port}/preview.html`;

console.log(`\nBrowser preview: ${preview}\nWith demo data:  ${preview}?demo\n`);
