export { PictureField, StoredPictureField } from './picture-field';
export { StoredPicture } from './stored-picture';
export { usePictureUri } from './use-picture-uri';
