import RadioList from './list/RadioList';
import Sheet from './Sheet';

/** A sheet with one choice, which closes once it is made. */
const ChoiceSheet = ({title, options, value, onChange, onClose}) => {
  const handleChange = nextValue => {
    onClose();
    onChange(nextValue);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <RadioList
        label={title}
        options={options}
        value={value}
        onChange={handleChange}
      />
    </Sheet>
  );
};

export default ChoiceSheet;
