import {StyleSheet} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import {useServices} from '../../context/ServicesContext';
import {spacing} from '../../theme/spacing';
import {joinParts} from '../../utils/formatText';

const CREDITS = {
  Directories:
    'AllStarLink, EchoLink, BrandMeister, TGIF, FreeDMR, Pi-Star, the XLX registry and the M17 Project. Reflector data from DVRef is licensed CC BY 4.0 and has been reformatted.',
  'Callsign lookup':
    'callook.info, HamDB and RadioID.net. Countries come from AD1C’s country files, through Ham2K.',
  'Voice codecs':
    'Codec 2 was designed by David Rowe, and its codebooks are licensed LGPL 2.1. The AMBE and IMBE tables are those published with mbelib, under the ISC licence.',
  'Type, icons and map':
    'Inter and JetBrains Mono, under the SIL Open Font License. Material Design Icons by Pictogrammers. The outline map is from Natural Earth.',
  Trademarks:
    'Overlink is independent of the networks it connects to. EchoLink is a trademark of Synergenics, and AMBE and IMBE are trademarks of Digital Voice Systems.',
};

const AboutScreen = () => {
  const {deviceInfo} = useServices();
  const {data: details} = useQuery({
    queryKey: ['deviceDetails'],
    queryFn: () => deviceInfo.getDetails(),
  });

  return (
    <Screen title="About">
      <ScrollContent tabIndex={0}>
        <Column gap="xs" style={styles.identity}>
          <Logo size={72} />
          <AppText variant="title">Overlink</AppText>
          <SecondaryText>
            {joinParts(
              details && `Version ${details.appVersion}`,
              'Free, with no ads',
            )}
          </SecondaryText>
        </Column>
        {Object.entries(CREDITS).map(([title, text]) => (
          <Card key={title}>
            <AppText role="heading" aria-level={2} variant="bodyStrong">
              {title}
            </AppText>
            <SecondaryText>{text}</SecondaryText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingVertical: spacing.md},
});

export default AboutScreen;
