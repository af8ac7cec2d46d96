import {defineConfig} from 'orval';

export default defineConfig({
  courier: {
    input: {
      target: 'server/openapi.json',
      filters: {tags: ['courier']},
    },
    output: {
      // `npm run check:api` generates a second copy to compare with the committed one.
      target: process.env.API_CLIENT_PATH ?? 'src/shared/api/generated.ts',
      client: 'axios',
      formatter: 'prettier',
      override: {
        title: () => 'CourierApi',
        header: () => ['Generated from server/openapi.json by `npm run generate:api`. Do not edit.'],
      },
    },
  },
});
