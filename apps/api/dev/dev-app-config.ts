import type { AppConfig } from '@photo-calorie/api-contract';

export const DEV_APP_CONFIG: AppConfig = {
  flags: { delivery_enabled: true, recipe_import_enabled: true },
  grocery: {
    searchUrl: 'https://www.mytime.de/search?query={query}',
    cartUrl: 'https://www.mytime.de/cart',
  },
  legalUrls: {
    privacy: 'https://example.com/privacy',
    terms: 'https://example.com/terms',
    imprint: 'https://example.com/impressum',
  },
};
