import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

/** @param {{ options: import('./OptionSheet').Option[] }} props */
export function SelectField({ options, ...fieldProps }) {
  return (
    <PickerField
      {...fieldProps}
      formatValue={(value) => options.find((option) => option.value === value).label}
      renderPicker={(picker) => <OptionSheet {...picker} options={options} />}
    />
  );
}
