import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '../../src/domain/preferences';
import { createI18n } from '../../src/i18n/createI18n';
import type { DatePickerProps } from '../../src/services/types';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

/** Renders a picker for 2026, with 15 March selected, in the dark theme. */
export function renderDatePicker(
  DatePicker: ComponentType<DatePickerProps>,
  {
    language = 'en',
    value = '2026-03-15',
  }: { language?: Language; value?: string } = {},
) {
  const i18n = createI18n(language);
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

  function buildElement(onConfirm: DatePickerProps['onConfirm']): ReactElement {
    return (
      <I18nextProvider i18n={i18n}>
        <ThemeProvider
          mode="dark"
          accent="blue"
          language={language}
          isRightToLeft={false}
        >
          <DatePicker
            title="Date"
            value={value}
            minimumDate="2026-01-01"
            maximumDate="2026-12-31"
            onConfirm={onConfirm}
            onCancel={handlers.onCancel}
          />
        </ThemeProvider>
      </I18nextProvider>
    );
  }

  const { rerender, unmount } = render(buildElement(handlers.onConfirm));
  return {
    ...handlers,
    unmount,
    replaceOnConfirm: (onConfirm: DatePickerProps['onConfirm']) =>
      rerender(buildElement(onConfirm)),
  };
}
