export { discardReplacedCopy, readReplacedCopy } from './services/replacedCopy';
