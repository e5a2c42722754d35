import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createAppointment, createScheduleDetail } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';

const responses = {
  'GET /clinics/clinic-1/schedules/schedule-1': createScheduleDetail([createAppointment(1)]),
};

test.each([
  { fontScale: 1, flexDirection: 'row', lineCount: 1 },
  { fontScale: 2, flexDirection: 'column', lineCount: 2 },
])(
  'at font scale $fontScale on a phone, a name and its Arrived button form a $flexDirection',
  async ({ fontScale, flexDirection, lineCount }) => {
    Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
    renderApp('/schedules/schedule-1', { responses });
    expect(await screen.findByText('Patient 1')).toHaveProp('numberOfLines', lineCount);
    expect(screen.getByLabelText('Token 1')).toHaveStyle({ flexDirection });
  },
);
