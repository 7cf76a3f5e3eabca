import { findMember } from '@plumjar/core';
import { MissingRecord } from '../../../components';
import { useFamilyQuery, useFirstResult } from '../../../hooks';
import MemberForm from '../components/MemberForm';

export default function MemberEditorScreen({ route }) {
  const memberId = route.params?.memberId;
  const member = useFirstResult(useFamilyQuery(findMember, memberId));

  if (memberId && !member) return <MissingRecord />;
  return <MemberForm member={member} />;
}
