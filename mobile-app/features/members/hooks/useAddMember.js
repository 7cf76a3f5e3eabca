import { checkMemberCapacity } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import { useDispatchAction } from '../../../hooks';

/** Returns a function that opens the member editor, unless the member limit is reached. */
export function useAddMember() {
  const navigation = useNavigation();
  const dispatchAction = useDispatchAction();

  return async function addMember() {
    if (await dispatchAction(checkMemberCapacity)) navigation.navigate('NewMember');
  };
}
