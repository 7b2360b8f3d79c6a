import { createTheme } from '@mantine/core';

import { palette } from './colors';
import classes from './components.module.css';

// The document never scrolls, and the scroll lock would insert a <style> element without the nonce.
const overlayDefaults = {
  lockScroll: false,
  closeButtonProps: { 'aria-label': 'Close dialog' },
  overlayProps: { color: '#0B1220', backgroundOpacity: 0.55 },
  padding: 'xl',
};

export const theme = createTheme({
  colors: palette,
  primaryColor: 'blue',
  primaryShade: 6,
  black: '#111827',
  fontFamily: "'Plus Jakarta Sans Variable', system-ui, sans-serif",
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem', lg: '1.0625rem', xl: '1.25rem' },
  headings: {
    fontWeight: '800',
    sizes: {
      h1: { fontSize: '1.5rem', lineHeight: '1.3', fontWeight: '800' },
      h2: { fontSize: '1.125rem', lineHeight: '1.35', fontWeight: '800' },
      h3: { fontSize: '1rem', lineHeight: '1.4', fontWeight: '700' },
    },
  },
  spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.25rem', xl: '1.5rem' },
  radius: { xs: '0.25rem', sm: '0.5rem', md: '0.75rem', lg: '1rem', xl: '1.5rem' },
  defaultRadius: 'md',
  shadows: {
    sm: '0 4px 12px rgb(17 24 39 / 0.06)',
    md: '0 12px 24px rgb(17 24 39 / 0.12)',
  },
  cursorType: 'pointer',
  respectReducedMotion: true,
  // Plain objects instead of `Component.extend`, which would pull each component into the entry chunk.
  components: {
    Anchor: { defaultProps: { fw: 600 } },
    Button: { classNames: { root: classes.button } },
    Checkbox: { defaultProps: { radius: 6 }, classNames: { input: classes.choice } },
    Drawer: { defaultProps: overlayDefaults, classNames: { title: classes.dialogTitle } },
    Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
      classNames: { label: classes.label, description: classes.hint, error: classes.hint },
    },
    Menu: {
      defaultProps: {
        shadow: 'md',
        withInitialFocusPlaceholder: false,
        withinPortal: false,
        menuItemTabIndex: 0,
        transitionProps: { duration: 0 },
      },
      classNames: { dropdown: classes.menuDropdown, item: classes.menuItem },
    },
    Modal: {
      defaultProps: { ...overlayDefaults, radius: 'xl', centered: true },
      classNames: { title: classes.dialogTitle, header: classes.dialogHeader },
    },
    Notification: { defaultProps: { closeButtonProps: { 'aria-label': 'Dismiss' } } },
    Popover: { defaultProps: { shadow: 'md', floatingStrategy: 'fixed' } },
    Radio: { classNames: { radio: classes.choice } },
    Skeleton: { defaultProps: { radius: 'sm' } },
    Tooltip: { defaultProps: { openDelay: 400, radius: 'sm' } },
  },
});
