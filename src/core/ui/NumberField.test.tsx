import { fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { createFormatter } from '../units/formatter';
import { FormatterContext } from '../units/useFormatter';
import { NumberField } from './NumberField';

const LOCALE = {
  languageTag: 'de-DE',
  countryCode: 'DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
};
const RANGE_SCHEMA = z.number().min(0.8).max(300);

function renderField({ units = 'metric', ...props } = {}) {
  const onChange = jest.fn();
  const formatter = createFormatter(LOCALE, units);
  const createElement = (overrides) => (
    <FormatterContext value={formatter}>
      <NumberField
        label="Value"
        schema={RANGE_SCHEMA}
        value={3}
        onChange={onChange}
        {...props}
        {...overrides}
      />
    </FormatterContext>
  );
  render(createElement());
  return {
    onChange,
    field: screen.getByLabelText('Value'),
    setValue: (value) => screen.rerender(createElement({ value })),
  };
}

it("shows the value with the region's decimal separator", () => {
  expect(renderField({ value: 2.8 }).field).toHaveDisplayValue('2,8');
});

it('accepts its own unit after the number', () => {
  const { field, onChange } = renderField({ unit: 'mm' });

  fireEvent.changeText(field, '2.8 MM');

  expect(onChange).toHaveBeenCalledWith(2.8);
});

it('does not report a value outside the range', () => {
  const { field, onChange } = renderField({ unit: 'mm' });

  fireEvent.changeText(field, '301');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0,8 to 300 mm');
  expect(onChange).not.toHaveBeenCalled();
});

it('words an exclusive bound as such', () => {
  const { field } = renderField({ schema: z.number().positive().max(200) });

  fireEvent.changeText(field, '0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter more than 0 and at most 200');
});

it('keeps the unrounded metres when the shown feet are typed again', () => {
  const { field, onChange } = renderField({ units: 'imperial', isLength: true });

  fireEvent(field, 'focus');
  fireEvent.changeText(field, '9,8');

  expect(onChange).toHaveBeenCalledWith(3);
});

it('keeps the typed text when an earlier edit is stored late', () => {
  const { field, setValue } = renderField();

  fireEvent.changeText(field, '1');
  fireEvent.changeText(field, '12,');
  setValue(1);

  expect(field).toHaveDisplayValue('12,');
});

it.each([
  ['number-pad', { schema: z.int().min(0).max(20) }],
  ['decimal-pad', { isLength: true }],
  ['numbers-and-punctuation', { isLength: true, units: 'imperial' }],
])('opens the %s keyboard where its characters are needed', (keyboardType, props) => {
  expect(renderField(props).field).toHaveProp('keyboardType', keyboardType);
});
