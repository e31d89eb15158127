import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { FormScreen } from '../../ui/form-screen';
import { Notice } from '../../ui/notice';
import { ProfileFields } from './profile-fields';
import { useProfileForm, useProfileSave } from './use-profile-form';

export function ProfileScreen(): ReactNode {
  const form = useProfileForm();
  return (
    <FormScreen title="Profile" form={form} onSave={useProfileSave()}>
      <ProfileFields form={form} />
      <Notice
        icon={History}
        background="surface"
        title="Past games keep their numbers"
        message="Changes count from your next game. Older games only gain the values they were missing."
      />
    </FormScreen>
  );
}
