import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DefaultBandField from '../../components/form/DefaultBandField';
import {useServices} from '../../context/ServicesContext';
import {useSettings} from '../../hooks/useSettings';
import {getErrorMessage} from '../../messages/errorMessages';
import {Route} from '../../navigation/constants';
import {ErrorCode} from '../../services/constants';
import {formatCount, formatInteger} from '../../utils/formatText';
import TaskProgress from './TaskProgress';
import {useCancellableTask} from './useCancellableTask';

const FIXES_BY_CODE = {
  [ErrorCode.UPLOAD_KEY_MISSING]: {label: 'Add QRZ key', route: Route.QRZ},
  [ErrorCode.CALLSIGN_MISSING]: {label: 'Add callsign', route: Route.STATION},
};

const UploadPage = ({contactIds, onClose}) => {
  const navigation = useNavigation();
  const {upload} = useServices();
  const [{defaultBand}] = useSettings();
  const {
    mutate: startUpload,
    data: result,
    error,
    progress,
  } = useCancellableTask(options => upload.uploadContacts(contactIds, options));
  useEffect(() => startUpload(), [startUpload]);

  const openScreen = route => {
    onClose();
    navigation.navigate(route);
  };
  const retryButton = (
    <Button label="Try again" onPress={() => startUpload()} />
  );

  if (error?.code === ErrorCode.DEFAULT_BAND_MISSING) {
    return (
      <>
        <DefaultBandField />
        <Button
          label="Upload"
          disabled={!defaultBand}
          onPress={() => startUpload()}
        />
      </>
    );
  }
  if (error) {
    const fix = FIXES_BY_CODE[error.code];
    return (
      <>
        <Banner
          tone={fix ? 'warning' : 'error'}
          message={getErrorMessage(error)}
        />
        {fix ? (
          <Button label={fix.label} onPress={() => openScreen(fix.route)} />
        ) : (
          retryButton
        )}
      </>
    );
  }
  if (result?.failedCount > 0) {
    return (
      <>
        <Banner
          tone="error"
          message={`${formatInteger(result.uploadedCount)} uploaded, ${formatInteger(result.failedCount)} failed: ${result.errorMessage}`}
        />
        {retryButton}
        <Button
          variant="secondary"
          label="Check QRZ key"
          onPress={() => openScreen(Route.QRZ)}
        />
      </>
    );
  }
  if (result) {
    return (
      <>
        <Banner
          tone="receive"
          message={`${formatCount(result.uploadedCount, 'contact')} uploaded`}
        />
        <Button label="Done" onPress={onClose} />
      </>
    );
  }
  const {doneCount, totalCount} = progress ?? {
    doneCount: 0,
    totalCount: contactIds.length,
  };
  return (
    <TaskProgress
      label={`Uploading ${formatCount(totalCount, 'contact')}`}
      fraction={doneCount / Math.max(1, totalCount)}
      onCancel={onClose}
    />
  );
};

export default UploadPage;
