import {defineConfig} from '@playwright/test';

import {createRunConfig} from './support/config';

export default defineConfig(createRunConfig({name: 'e2e', apiPort: 3310, previewPort: 5310}), {testDir: 'tests'});
