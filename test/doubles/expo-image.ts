import { decoder, loadAsync } from './expo-image-manipulator';

const { Image: RealImage } = jest.requireActual('../../node_modules/expo-image');

export const Image = Object.assign(RealImage, {
  loadAsync,
  clearDiskCache: async () => void decoder.cached.splice(0),
});
