import { defineConfig } from 'orval';

export default defineConfig({
  jaras: {
    input: { target: '../../server/openapi.json' },
    output: {
      target: 'src/generated/api.ts',
      client: 'react-query',
      mode: 'split',
      clean: true,
      urlEncodeParameters: true,
      override: { mutator: { path: 'src/httpClient.ts', name: 'sendRequest' } },
    },
  },
});
