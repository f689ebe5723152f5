import { pressButton, pressControl, selectMenuItem } from '@/e2e/actions';

export const STATES = [
  { name: 'routines-list', path: '/routines' },
  { name: 'routines-empty', isVariant: true, path: '/routines', sample: 'empty' },
  {
    name: 'routines-all-done',
    isVariant: true,
    path: '/routines',
    prepareState: (page) => pressControl(page, 'checkbox', 'Pack my bag'),
  },
  {
    name: 'routines-reorder',
    isVariant: true,
    path: '/routines',
    prepareState: (page) => pressButton(page, 'Reorder'),
  },
  {
    name: 'routines-menu',
    isVariant: true,
    path: '/routines',
    prepareState: (page) => pressButton(page, 'Options for Brush my teeth'),
  },
  {
    name: 'routines-delete-dialog',
    isVariant: true,
    path: '/routines',
    prepareState: (page) => selectMenuItem(page, 'Brush my teeth', 'Delete'),
  },
  {
    name: 'routines-form-error',
    path: '/forms/routine-item?kind=morning',
    prepareState: (page) => pressButton(page, 'Save'),
  },
];
