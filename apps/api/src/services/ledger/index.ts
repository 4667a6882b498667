export { markTasksDone, type Completion } from "./completion";
export { requireEquipment, requireEquipmentAboard } from "./equipment.service";
export { presentEquipment, presentFaultCode, presentServiceRecord, presentTask } from "./present";
export { addServiceRecord, type NewServiceRecord } from "./service-record.service";
export { dueTasksOf } from "./summary.service";
