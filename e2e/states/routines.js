import { pressButton, pressControl, selectMenuItem } from '@/e2e/actions';

export const STATES = [
  { name: 'routines-list', path: '/routines' },
  { name: 'routines-empty', path: '/routines', sample: 'empty' },
  {
    name: 'routines-all-done',
    path: '/routines',
    prepareState: (page) => pressControl(page, 'checkbox', 'Pack my bag'),
  },
  {
    name: 'routines-reorder',
    path: '/routines',
    prepareState: (page) => pressButton(page, 'Reorder'),
  },
  {
    name: 'routines-menu',
    path: '/routines',
    prepareState: (page) => pressButton(page, 'Options for Brush my teeth'),
  },
  {
    name: 'routines-delete-dialog',
    path: '/routines',
    prepareState: (page) => selectMenuItem(page, 'Brush my teeth', 'Delete'),
  },
  {
    name: 'routines-form-error',
    path: '/forms/routine-item?kind=morning',
    prepareState: (page) => pressButton(page, 'Save'),
  },
];
