import type { RouteInput, WorkOrder } from "@ledger/shared";
import { requireAll, type Caller } from "../../access";
import { db } from "../../lib/database";
import { readWholeFile } from "../../lib/file-store";
import { commit } from "../commit.service";
import { addServiceRecord, markTasksDone } from "../ledger";
import { storeDocument } from "../vault";
import { revisionFile } from "./issue.service";
import { changeOrder, requireOrder, wrongState } from "./order-rows";

/** A record that was declined can still be saved later. */
async function requireUnrecorded(caller: Caller, id: string): ReturnType<typeof requireOrder> {
  const found = await requireOrder(caller, id, "dispatch");
  if (found.row.status !== "completed" || found.row.recordState === "saved") throw wrongState();
  return found;
}

export async function saveOrderRecord(
  caller: Caller,
  { id, taskIds = [], hours, documentIds = [], ...fields }: RouteInput<"saveOrderRecord">,
): Promise<WorkOrder> {
  const { row: order, grant } = await requireUnrecorded(caller, id);
  const { workspaceId, vesselId } = grant;
  const { userId } = caller;
  const equipmentId = fields.equipmentId === undefined ? order.equipmentId : fields.equipmentId;
  const { fileKey, name } = await revisionFile(order);
  const file = { name, source: await readWholeFile(fileKey) };
  return storeDocument(
    { workspaceId, vesselId, file, kind: "receipt", attachment: true, uploadedBy: userId },
    (insert) =>
      commit(caller, async () => {
        const { row } = await requireUnrecorded(caller, id);
        await requireAll(taskIds, async (ids) =>
          equipmentId ? db().maintenanceTask.count({ where: { id: { in: ids }, vesselId, equipmentId } }) : 0,
        );
        const attached = [...documentIds, (await insert()).id];
        const record = await addServiceRecord({
          ...fields,
          vesselId,
          equipmentId,
          documentIds: attached,
          createdBy: userId,
        });
        if (equipmentId) await markTasksDone(equipmentId, taskIds, { date: fields.date, hours });
        return changeOrder(row, { recordState: "saved", serviceRecordId: record.id }, { kind: "record_saved", userId });
      }),
  );
}

export async function declineOrderRecord(caller: Caller, { id }: RouteInput<"declineOrderRecord">): Promise<WorkOrder> {
  const { row } = await requireOrder(caller, id, "dispatch");
  if (row.recordState !== "offered") throw wrongState();
  return changeOrder(row, { recordState: "declined" }, { kind: "record_declined", userId: caller.userId });
}
