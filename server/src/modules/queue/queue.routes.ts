import {
  appointmentReferenceSchema,
  callNextSchema,
  capacityIncreaseSchema,
  parseInput,
  pauseSchema,
  scheduleStatusSchema,
  transferSchema,
  undoSchema,
} from '@turnwell/domain/inputs';
import type { z } from 'zod';
import type { ClinicScope } from '../../shared/context';
import { defineClinicRoute, type Route } from '../../shared/http/route';
import { getScheduleDetail } from './queue.reader';
import * as queueService from './queue.service';

function defineActionRoute<Input>(
  actionName: string,
  schema: z.ZodType<Input>,
  runAction: (scope: ClinicScope, scheduleId: string, input: Input) => Promise<unknown>,
): Route {
  return defineClinicRoute({
    method: 'post',
    path: `/schedules/:id/${actionName}`,
    controller: (scope, { params, body }) => runAction(scope, params.id, parseInput(schema, body)),
  });
}

const appointmentIdSchema = appointmentReferenceSchema.transform((body) => body.appointmentId);
const nowServingIdSchema = callNextSchema.transform((body) => body.expectedNowServingId);
const actionIdSchema = undoSchema.transform((body) => body.actionId);
const capacitySchema = capacityIncreaseSchema.transform((body) => body.capacity);

export const queueRoutes = [
  defineClinicRoute({
    method: 'get',
    path: '/schedules/:id',
    controller: (scope, { params }) => getScheduleDetail(scope, params.id),
  }),
  defineActionRoute('call-next', nowServingIdSchema, queueService.callNext),
  defineActionRoute('skip', appointmentIdSchema, queueService.skipNext),
  defineActionRoute('defer-call', appointmentIdSchema, queueService.deferCall),
  defineActionRoute('repeat-call', appointmentIdSchema, queueService.repeatCall),
  defineActionRoute('undo', actionIdSchema, queueService.undoAction),
  defineActionRoute('pause', pauseSchema, queueService.pauseSchedule),
  defineActionRoute('status', scheduleStatusSchema, queueService.changeScheduleStatus),
  defineActionRoute('capacity', capacitySchema, queueService.raiseCapacity),
  defineActionRoute('transfer', transferSchema, queueService.transferAppointments),
];
