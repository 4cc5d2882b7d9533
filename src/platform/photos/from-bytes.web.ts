import type * as FromBytes from './from-bytes';

export const pictureSourceOf: typeof FromBytes.pictureSourceOf = (bytes) => new Blob([bytes]);
