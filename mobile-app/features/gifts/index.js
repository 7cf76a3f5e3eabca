export { default as GiftEditorScreen } from './screens/GiftEditorScreen';
export { default as GiftsScreen } from './screens/GiftsScreen';
