export { default as colors } from './colors.json';
export { default as common } from './common.json';
export { default as components } from './components.json';
export { default as schemes } from './schemes.json';
export { default as validation } from './validation.json';
