import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import * as yup from 'yup';
import {
  Button,
  DateField,
  Form,
  FormChoiceField,
  FormNumberField,
  FormTextField,
  pickSchema,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useAction,
  useBusyAction,
  useConfirm,
  useForm,
} from '.';
import { renderWithUi } from '../../test/support/renderWithUi';
import { installation } from '../domain/entities/installation';
import { AppError } from '../domain/errors/appError';
import type { DateTimePickerProps } from '../ports/device';

async function pressControl(name: string, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('the display scale', () => {
  const options = { settings: { scale: 1.5 } };

  test('applies to text', async () => {
    await renderWithUi(<Text>Lindenstraße</Text>, options);
    expect(screen.getByText('Lindenstraße')).toHaveStyle({ fontSize: 24, lineHeight: 33 });
  });

  test('applies to inputs', async () => {
    await renderWithUi(<TextField label="Street" value="" onChange={jest.fn()} />, options);
    expect(screen.getByLabelText('Street')).toHaveStyle({ fontSize: 24 });
  });
});

describe('useConfirm', () => {
  function DeleteButton({ onResult }: { onResult(isConfirmed: boolean): void }) {
    const confirm = useConfirm();
    const confirmation = { title: 'Delete the photo?', confirmLabel: 'Delete photo' };
    return <Button label="Delete" onPress={() => confirm(confirmation).then(onResult)} />;
  }

  test.each([
    ['Delete photo', true],
    ['Cancel', false],
    ['Close', false],
  ])('"%s" resolves to %s', async (label, expected) => {
    const onResult = jest.fn();
    await renderWithUi(<DeleteButton onResult={onResult} />);
    await pressControl('Delete');
    await pressControl(label);
    if (Platform.OS === 'ios') {
      await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss'));
    }
    expect(onResult.mock.calls).toEqual([[expected]]);
  });
});

test('useAction ignores a second tap while the action runs', async () => {
  const action = jest.fn(() => new Promise(() => undefined));
  function SendButton() {
    const sendMail = useAction(action);
    return <Button label="Send" onPress={sendMail} />;
  }
  await renderWithUi(<SendButton />);
  await pressControl('Send');
  await pressControl('Send');
  expect(action).toHaveBeenCalledTimes(1);
});

test('useBusyAction marks its control as busy until the action ends', async () => {
  let finishAction!: () => void;
  function SendButton() {
    const [sendMail, isBusy] = useBusyAction(
      () => new Promise<void>((resolve) => (finishAction = resolve)),
    );
    return <Button label="Send" isBusy={isBusy} onPress={sendMail} />;
  }
  await renderWithUi(<SendButton />);
  await pressControl('Send');
  expect(screen.getByRole('button', { name: 'Send' })).toBeBusy();
  await act(async () => finishAction());
  expect(screen.getByRole('button', { name: 'Send' })).not.toBeBusy();
});

describe('a form', () => {
  const schema = pickSchema(installation.fields, ['maker', 'nominalKw', 'fuel']).shape({
    password: yup.string().notOneOf(['kehrtag'], 'Choose another password.'),
  });

  function ApplianceForm({ onSubmit }: { onSubmit(values: unknown): unknown }) {
    const initialValues = { maker: 'Wolf', nominalKw: 12.5, fuel: null, password: '' };
    const form = useForm({ initialValues, schema, onSubmit: (values) => onSubmit(values) });
    return (
      <Form form={form}>
        <Screen title="Appliance" footer={<SubmitButton />}>
          <FormTextField name="maker" label="maker" />
          <FormNumberField name="nominalKw" label="nominalKw" />
          <FormTextField name="password" label="password" kind="password" />
          <FormChoiceField name="fuel" label="Fuel" options={[{ value: 'oil', label: 'Oil' }]} />
        </Screen>
      </Form>
    );
  }

  async function submitText(name: string, text: string, onSubmit = jest.fn()) {
    await renderWithUi(<ApplianceForm onSubmit={onSubmit} />);
    await typeText(name, text);
    await pressControl('Save');
    return onSubmit;
  }

  test.each([
    ['nominalKw', '24,5', 24.5],
    ['nominalKw', '', null],
    ['maker', ' Vaillant ', 'Vaillant'],
    ['maker', ' ', null],
    ['password', ' secret ', ' secret '],
  ])('submits %s "%s" as %p', async (name, text, expected) => {
    const onSubmit = await submitText(name, text);
    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ [name]: expected }));
  });

  test.each([
    ['nominalKw', '1.234', /^Thousands or decimals/],
    ['nominalKw', '1 2', 'Enter a number.'],
    ['nominalKw', '-1', 'Enter 0 or more.'],
    ['password', 'kehrtag', 'Choose another password.'],
  ])('refuses %s "%s" with its reason', async (name, text, expected) => {
    const onSubmit = await submitText(name, text);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('shows a failed submit and keeps the input', async () => {
    await submitText(
      'maker',
      'Vaillant',
      jest.fn().mockRejectedValue(new AppError('notAssigned', 'refused')),
    );
    expect(screen.getByText('Not assigned to you')).toBeOnTheScreen();
    expect(screen.getByLabelText('maker')).toHaveDisplayValue('Vaillant');
  });

  test('shows a number with a decimal comma in German', async () => {
    await renderWithUi(<ApplianceForm onSubmit={jest.fn()} />, { settings: { language: 'de' } });
    expect(screen.getByLabelText('nominalKw')).toHaveDisplayValue('12,5');
  });

  test('shows the option chosen in the sheet', async () => {
    await renderWithUi(<ApplianceForm onSubmit={jest.fn()} />);
    await pressControl('Fuel: Choose');
    await pressControl('Oil', 'radio');
    expect(screen.getByRole('button', { name: 'Fuel: Oil' })).toBeOnTheScreen();
  });
});

describe('DateField', () => {
  function Picker({ onChange }: DateTimePickerProps) {
    return <Button label="Leap day" onPress={() => onChange(new Date(2028, 1, 29))} />;
  }

  async function pickLeapDay(presentation: 'dialog' | 'inline') {
    const onChange = jest.fn();
    await renderWithUi(<DateField label="Date" value={null} onChange={onChange} />, {
      platform: { dateTimePicker: { presentation, Picker } },
    });
    await pressControl('Date: Choose');
    await pressControl('Leap day');
    return onChange;
  }

  test("takes a dialog picker's date at once", async () => {
    expect(await pickLeapDay('dialog')).toHaveBeenCalledWith('2028-02-29');
  });

  test('takes an inline picker\'s date only on "Done"', async () => {
    const onChange = await pickLeapDay('inline');
    expect(onChange).not.toHaveBeenCalled();
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith('2028-02-29');
  });
});
