export const startActivityAsync = jest.fn(async () => ({ resultCode: 0 }));
