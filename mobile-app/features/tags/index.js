export { default as QuadrantBadge } from './components/QuadrantBadge';
export { default as QuadrantFoldRow } from './components/QuadrantFoldRow';
export { default as TagFoldRow } from './components/TagFoldRow';
export { default as TagLabel } from './components/TagLabel';
export { default as EditTagScreen } from './screens/EditTagScreen';
export { default as NewTagScreen } from './screens/NewTagScreen';
export { default as TagsScreen } from './screens/TagsScreen';
