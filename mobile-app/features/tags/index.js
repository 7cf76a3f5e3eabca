export { default as QuadrantBadge } from './components/QuadrantBadge';
export { default as TagLabel } from './components/TagLabel';
