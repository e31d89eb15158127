import Archive from 'lucide-react-native/icons/archive';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';

/** Health Connect requires this text to match the published policy, docs/privacy.md. A test compares them. */
export const PRIVACY_POLICY = {
  summary: 'No account, no server, no analytics and no ads. We never receive your games.',
  sections: [
    {
      icon: Smartphone,
      title: 'What the app keeps',
      paragraphs: [
        'Your watch measures motion, steps and heart rate during a game and works out your shifts by itself. It never uses your location.',
        'Games, seasons and your profile are stored on your phone and watch. They are left out of Android’s cloud backup.',
      ],
    },
    {
      icon: Watch,
      title: 'Between watch and phone',
      paragraphs: [
        'Games, your height and your settings are sent only while the two are directly connected.',
        'Google Play services carries them. If the connection drops at that moment, it may pass the message through Google’s servers, end-to-end encrypted.',
      ],
    },
    {
      icon: HeartPulse,
      title: 'Health Connect',
      paragraphs: [
        'Only if you turn it on, the app writes each game as a workout: its title, start and end, shift count, time on ice, heart rate and calories. It reads nothing from Health Connect.',
        'Other apps that you allow in Health Connect can read those workouts. You can remove this app’s access there at any time.',
      ],
    },
    {
      icon: CreditCard,
      title: 'Buying Pro',
      paragraphs: [
        'Google Play handles the payment under Google’s privacy policy. The app asks it for the price and whether you own Pro, and keeps the receipt on your phone. It never sees your payment details.',
      ],
    },
    {
      icon: Archive,
      title: 'Backups and CSV files',
      paragraphs: [
        'A file is made only when you ask, and goes only where you send it. It is not encrypted, and a backup holds your profile and heart rate, so keep it somewhere you trust.',
      ],
    },
    {
      icon: Trash,
      title: 'Deleting your data',
      paragraphs: [
        'Deleting a game also removes its workout from Health Connect, as long as the app still has access.',
        'Uninstalling the app erases what it keeps on that device. Files you exported and workouts in Health Connect stay until you delete them there.',
      ],
    },
  ],
};
