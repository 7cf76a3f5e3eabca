export { default as TemplateOffer } from './components/TemplateOffer';
export { default as ApplyTemplateScreen } from './screens/ApplyTemplateScreen';
export { default as TemplateEditorScreen } from './screens/TemplateEditorScreen';
export { default as TemplatesScreen } from './screens/TemplatesScreen';
