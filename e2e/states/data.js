import { pressButton } from '@/e2e/actions';
import { chooseRestoreFile, enterDeleteConfirmation } from '@/e2e/actions/data';
import { buildExportContent, buildRecord } from '@/test/builders/userData';

function buildExportFile(overrides) {
  const buffer = Buffer.from(JSON.stringify(buildExportContent(overrides)));
  return { name: 'alcove.json', mimeType: 'application/json', buffer };
}

export const STATES = [
  { name: 'data-export', path: '/settings/export' },
  { name: 'data-restore', path: '/restore', sample: 'onboarding' },
  {
    name: 'data-restore-preview',
    path: '/restore',
    prepareState: (page) => chooseRestoreFile(page, buildExportFile()),
  },
  {
    name: 'data-restore-dialog',
    isVariant: true,
    path: '/restore',
    async prepareState(page) {
      await chooseRestoreFile(page, buildExportFile());
      await pressButton(page, 'Restore this file');
    },
  },
  {
    name: 'data-restore-error',
    isVariant: true,
    path: '/restore',
    async prepareState(page) {
      const dayLogs = [buildRecord('dayLogs', { date: '2026-02-30' })];
      await chooseRestoreFile(page, buildExportFile({ dayLogs }));
    },
  },
  { name: 'data-delete-dialog', path: '/settings', prepareState: enterDeleteConfirmation },
];
