import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useSetting, useUnits } from '../../data/use-setting';
import { joinCaption } from '../../domain/format';
import { ListRow } from '../../ui/list';
import { describeProfile } from './profile-text';

/** The Settings row that leads to the Profile screen. */
export function ProfileRow(): ReactNode {
  const profile = useSetting('profile');
  const description = describeProfile(profile, useUnits());
  const isComplete = ![profile.weightKg, profile.heightCm, profile.age, profile.sex].includes(null);
  return (
    <ListRow
      icon={User}
      title="Profile"
      subtitle={
        description
          ? joinCaption(description, isComplete ? null : 'incomplete')
          : 'Add it for speed and distance that fit you'
      }
      onPress={() => router.navigate('/profile')}
    />
  );
}
