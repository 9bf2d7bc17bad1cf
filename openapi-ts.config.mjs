import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // client: false makes each call take its client, so there is no global one.
    { name: '@hey-api/sdk', client: false },
  ],
});
