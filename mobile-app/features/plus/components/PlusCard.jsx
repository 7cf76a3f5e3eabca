import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../components';
import { SIZES } from '../../../constants';
import { useTheme } from '../../../hooks';
import { usePlusStatusText } from '../hooks/usePlusStatusText';
import PlusHero from './PlusHero';

/** Shows the status of Plus and opens its screen. */
export default function PlusCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const statusText = usePlusStatusText();

  return (
    <Touchable onPress={() => navigation.navigate('Plus')}>
      <PlusHero
        title={t('plus.title')}
        message={statusText}
        trailing={<ChevronRight size={SIZES.icon} color={colors.onHero} />}
      />
    </Touchable>
  );
}
