export { default as PhotoField } from './components/PhotoField';
export { usePhotoUri } from './hooks/usePhotoUri';
