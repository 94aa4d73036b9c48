// Expo passes app.json as `config`. Release builds refuse http:, so an invalid URL must fail the build, not the app.
module.exports = ({config}) => {
  const catalogUrl = process.env.EXPO_PUBLIC_CATALOG_URL ?? '';
  if (!/^https:\/\/[^\s?#]+$/.test(catalogUrl) || !URL.canParse(catalogUrl)) {
    throw new Error(
      `EXPO_PUBLIC_CATALOG_URL must be an https URL without whitespace, query or fragment; received "${catalogUrl}". ` +
        'See docs/releasing.md, or use `npm run dev` for development.',
    );
  }
  return config;
};
