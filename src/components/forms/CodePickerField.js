import { SearchableOptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

/** Picks the code of one of the `{ code, name }` records that `selectCodes` finds in the query's data. */
export function CodePickerField({ query, selectCodes = (data) => data, ...fieldProps }) {
  const buildCodeOptions = (data) =>
    selectCodes(data).map(({ code, name }) => ({ value: code, label: name }));
  const findName = (code) =>
    query.data && selectCodes(query.data).find((record) => record.code === code)?.name;

  return (
    <PickerField
      {...fieldProps}
      formatValue={(code) => findName(code) ?? code}
      renderPicker={(picker) => (
        <SearchableOptionSheet {...picker} query={query} buildOptions={buildCodeOptions} />
      )}
    />
  );
}
