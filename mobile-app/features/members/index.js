export { default as MemberAvatar } from './components/MemberAvatar';
export { default as MemberBar } from './components/MemberBar';
export { default as MemberPicker } from './components/MemberPicker';
export { default as FirstRunScreen } from './screens/FirstRunScreen';
export { default as MemberEditorScreen } from './screens/MemberEditorScreen';
export { default as MembersScreen } from './screens/MembersScreen';
