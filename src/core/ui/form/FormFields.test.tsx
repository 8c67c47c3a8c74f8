import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { createFormatter } from '../../units/formatter';
import { FormatterContext } from '../../units/useFormatter';
import { Button } from '../Button';
import { FormLengthField, FormNumberField, FormTextField } from './FormFields';
import { useSchemaForm } from './useSchemaForm';

const LOCALE = {
  languageTag: 'en-US',
  countryCode: 'US',
  decimalSeparator: '.',
  groupingSeparator: ',',
};

const schema = z
  .object({
    name: z.string().trim().min(1),
    heightM: z.number().min(0).max(50).default(1.6),
    slackPct: z.number().min(0).max(100),
    budgetW: z.number().positive().optional(),
  })
  .refine(({ slackPct, budgetW }) => budgetW === undefined || budgetW > slackPct, {
    path: ['budgetW'],
    message: 'Must exceed the slack',
  });
const DEFAULT_VALUES = { name: 'Shop', heightM: 3, slackPct: 10, budgetW: 60 };

function TestForm({ defaultValues, onSubmit, onValidChange }) {
  const form = useSchemaForm({ schema, defaultValues, onValidChange });
  return (
    <>
      <FormTextField form={form} name="name" label="Name" />
      <FormLengthField form={form} name="heightM" label="Height" />
      <FormNumberField form={form} name="slackPct" label="Slack" unit="%" />
      <FormNumberField form={form} name="budgetW" label="Budget" unit="W" />
      <Button label="Save" onPress={form.handleSubmit((values) => onSubmit(values))} />
      <Button label="Set slack" onPress={() => form.setValue('slackPct', 25)} />
      <Button label="Reset" onPress={() => form.reset({ ...DEFAULT_VALUES, slackPct: 5 })} />
    </>
  );
}

function renderForm({ units = 'metric', defaultValues = DEFAULT_VALUES } = {}) {
  const callbacks = { onSubmit: jest.fn(), onValidChange: jest.fn() };
  render(
    <FormatterContext value={createFormatter(LOCALE, units)}>
      <TestForm defaultValues={defaultValues} {...callbacks} />
    </FormatterContext>,
  );
  return callbacks;
}

async function replaceText(label, text) {
  await userEvent.clear(screen.getByLabelText(label));
  await userEvent.type(screen.getByLabelText(label), text);
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

describe('a submitted form', () => {
  it('keeps the unrounded metres of a length that was shown in feet and not edited', async () => {
    const { onSubmit } = renderForm({ units: 'imperial' });

    await pressButton('Save');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('9.8');
    expect(onSubmit).toHaveBeenCalledWith(DEFAULT_VALUES);
  });

  it('stores feet and inches as metres', async () => {
    const { onSubmit } = renderForm({ units: 'imperial' });

    await replaceText('Height', `12'6"`);
    await pressButton('Save');

    expect(onSubmit.mock.calls[0][0].heightM).toBeCloseTo(3.81, 9);
  });

  it("states the schema's range in the user's units", async () => {
    renderForm({ units: 'imperial' });

    await replaceText('Height', '200');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 164.04 ft');
  });

  it('keeps text that does not parse, and does not submit', async () => {
    const { onSubmit } = renderForm();

    await replaceText('Slack', '4abc');
    await pressButton('Save');

    expect(screen.getByLabelText('Slack')).toHaveDisplayValue('4abc');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('submits an emptied optional number as undefined', async () => {
    const { onSubmit } = renderForm();

    await userEvent.clear(screen.getByLabelText('Budget'));
    await pressButton('Save');

    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('');
    expect(onSubmit).toHaveBeenCalledWith({ ...DEFAULT_VALUES, budgetW: undefined });
  });

  it("refuses an emptied number instead of applying the schema's default", async () => {
    const { onSubmit } = renderForm();

    await userEvent.clear(screen.getByLabelText('Height'));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Required');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('reports an untouched required field only after a submit', async () => {
    renderForm({ defaultValues: { ...DEFAULT_VALUES, name: '' } });

    await replaceText('Slack', '20');
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Required');
  });

  it('shows a cross-field error on a field other than the edited one', async () => {
    renderForm();

    await replaceText('Slack', '70');

    expect(screen.getByRole('alert')).toHaveTextContent('Must exceed the slack');
  });

  it('replaces invalid text when the value is set from code', async () => {
    renderForm();

    await replaceText('Slack', 'abc');
    await pressButton('Set slack');

    expect(screen.getByLabelText('Slack')).toHaveDisplayValue('25');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a live form', () => {
  it('reports a valid edit while another field is invalid', async () => {
    const { onValidChange } = renderForm();

    await replaceText('Slack', 'abc');
    await replaceText('Height', '2,5');

    expect(onValidChange).toHaveBeenLastCalledWith({ ...DEFAULT_VALUES, heightM: 2.5 });
  });

  it('does not keep the valid prefix of an out-of-range number', async () => {
    const { onValidChange } = renderForm();

    await userEvent.type(screen.getByLabelText('Height'), '00');

    expect(onValidChange).toHaveBeenLastCalledWith(DEFAULT_VALUES);
  });

  it('does not report a reset as an edit', async () => {
    const { onValidChange } = renderForm();

    await pressButton('Reset');

    expect(screen.getByLabelText('Slack')).toHaveDisplayValue('5');
    expect(onValidChange).not.toHaveBeenCalled();
  });
});
