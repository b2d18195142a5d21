import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {describeEarnedAwards} from '../messages/awardMessages';
import {Route} from '../navigation/constants';

// A contact's lookup can earn more badges a moment after the contact did.
const GROUPING_INTERVAL_MS = 8000;

/** Announces each earned badge once, and lists those earned together in one toast. */
export function useAwardToasts() {
  const {awards} = useServices();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(() => {
    let shownAwards = [];
    const isRecent = ({earnedAt}) =>
      Date.now() - earnedAt < GROUPING_INTERVAL_MS;

    return awards.onEarned(earnedAwards => {
      shownAwards = [...shownAwards.filter(isRecent), ...earnedAwards];
      showToast({
        topic: 'awards',
        tone: 'warning',
        icon: 'trophy',
        message: describeEarnedAwards(shownAwards),
        announcement: describeEarnedAwards(earnedAwards),
        action: {
          label: 'View',
          onPress: () => navigation.navigate(Route.AWARDS),
        },
      });
    });
  }, [awards, navigation, showToast]);
}
