import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import SecondaryText from '../../components/SecondaryText';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import {useServices} from '../../context/ServicesContext';
import {useIsLandscapePhone} from '../../hooks/useIsLandscapePhone';
import {useStyles} from '../../hooks/useStyles';
import {DTMF_DIGITS} from '../../radio/constants';
import {radii, sizes, spacing} from '../../theme/spacing';

const VISIBLE_DIGIT_COUNT = 16;
const SPOKEN_SYMBOLS = {'*': 'Star', '#': 'Hash'};

const KeypadSheet = ({onClose}) => {
  const styles = useStyles(createStyles);
  const {radio} = useServices();
  const isLandscapePhone = useIsLandscapePhone();
  const [sentDigits, setSentDigits] = useState('');
  const [isRefused, setIsRefused] = useState(false);

  const handleDigit = digit => {
    const isSent = radio.sendDtmf(digit);
    setIsRefused(!isSent);
    if (isSent) {
      setSentDigits(digits => (digits + digit).slice(-VISIBLE_DIGIT_COUNT));
    }
  };

  return (
    <Sheet title="Keypad" onClose={onClose}>
      {isRefused && (
        <Banner
          tone="error"
          message="Not sent. You need to be connected and licensed to send tones."
        />
      )}
      <View style={styles.display}>
        {sentDigits ? (
          <AppText variant="monoTimer" numberOfLines={1}>
            {sentDigits}
          </AppText>
        ) : (
          <SecondaryText>Each tone is sent as you press it.</SecondaryText>
        )}
      </View>
      <View style={styles.keys}>
        {DTMF_DIGITS.map(digit => (
          <Touchable
            key={digit}
            aria-label={SPOKEN_SYMBOLS[digit] ?? digit}
            onPress={() => handleDigit(digit)}
            style={[styles.key, isLandscapePhone && styles.lowKey]}>
            <AppText variant="monoTitle">{digit}</AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    display: {minHeight: 40, alignItems: 'center', justifyContent: 'center'},
    keys: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    key: {
      flexGrow: 1,
      flexBasis: '21%',
      minHeight: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.surfaceRaised,
    },
    lowKey: {minHeight: sizes.touchTarget},
  });

export default KeypadSheet;
