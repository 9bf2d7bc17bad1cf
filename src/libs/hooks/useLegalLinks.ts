import { useNavigation } from '@react-navigation/native';

import type { Link } from '../../components/LinkRow';

export const useLegalLinks = (): Link[] => {
  const navigation = useNavigation();
  return [
    {
      label: 'Terms',
      onPress: () => navigation.navigate('Legal', { document: 'terms' }),
    },
    {
      label: 'Privacy',
      onPress: () => navigation.navigate('Legal', { document: 'privacy' }),
    },
  ];
};
