it.each([
  [['C'], 'en'],
  [['en-US@posix'], 'en'],
  [['c', 'ja-JP'], 'ja-JP'],
])('formats numbers where the system names the locales %j', (tags, used) => {
  jest.isolateModules(() => {
    jest.doMock('expo-localization', () => ({
      getLocales: () => tags.map((languageTag) => ({ languageTag, regionCode: null, currencyCode: null })),
    }));
    const { deviceLocale } = jest.requireActual('./region');
    expect(new Intl.NumberFormat(deviceLocale).resolvedOptions().locale).toBe(used);
  });
});
