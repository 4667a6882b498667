/** What each caller gets from each route. Written from the product's table of roles, never from the contract. */
export const IN = "let in";
export const HIDDEN = "404 not_found";
const SIGN_IN = "401";
const REVOKED = "403 seat_revoked";
const FORBIDDEN = "403 forbidden";

const ANYONE = {
  noToken: IN,
  qrToken: IN,
  otherWorkspace: IN,
  revoked: IN,
  unassigned: IN,
  contractor: IN,
  member: IN,
  admin: IN,
};
const ANY_USER = { ...ANYONE, noToken: SIGN_IN, qrToken: SIGN_IN };
const ANY_SEAT = { ...ANY_USER, otherWorkspace: HIDDEN, revoked: REVOKED };
const WORKSPACE_MEMBERS = { ...ANY_SEAT, contractor: FORBIDDEN };
// The unassigned caller is a member, on the workspace's other vessel.
const WORKSPACE_ADMINS = { ...WORKSPACE_MEMBERS, member: FORBIDDEN, unassigned: FORBIDDEN };
const ABOARD = { ...ANY_SEAT, unassigned: HIDDEN };
const VESSEL_MEMBERS = { ...ABOARD, contractor: FORBIDDEN };
const VESSEL_ADMINS = { ...VESSEL_MEMBERS, member: FORBIDDEN };

const each = (outcomes, names) => names.split(/\s+/).map((name) => [name, outcomes]);

export const WHO_MAY = Object.fromEntries([
  ...each(
    ANYONE,
    `getHealth signUp signIn requestMagicLink redeemMagicLink previewInvitation
     getTechnicianView getTechnicianFile getShopPage reportFromShop getShopPdf getShopPhoto`,
  ),
  ...each(
    ANY_USER,
    `signOut getMe updateMe setPassword requestAccountDeletion cancelAccountDeletion getMessageAllowance
     getFleet listWorkspaces createWorkspace acceptSeat`,
  ),
  ...each(ANY_SEAT, `getWorkspace leaveWorkspace listVessels listShops getShop`),
  ...each(WORKSPACE_MEMBERS, `createShop updateShop deleteShop`),
  ...each(
    WORKSPACE_ADMINS,
    `updateWorkspace exportWorkspace requestWorkspaceDeletion cancelWorkspaceDeletion createVessel listDeletedVessels
     listSeats createSeat getSeat updateSeat resendSeat revokeSeat listSeatEvents`,
  ),
  ...each(
    ABOARD,
    `getVessel getVesselSummary listChanges search listEquipment getEquipment listProposals logRunHours
     listDocuments getDocument getDocumentFile getDocumentThumbnail suggestDocumentLinks createPhoto getPhoto
     listFaultCodes getFaultCode listTasks getTask markTaskDone
     listServiceRecords getServiceRecord createServiceRecord addServiceNote
     listSessions getSession createSession updateSession listMessages sendMessage attachMessagePhotos
     listWorkOrders getWorkOrder getDraftSheet getWorkOrderPdf getWorkOrderPreview`,
  ),
  // The upload is a manual, and the service record is someone else's.
  ...each(
    VESSEL_MEMBERS,
    `createEquipment updateEquipment deleteEquipment createDocument updateDocument deleteDocument copyDocument
     createFaultCode updateFaultCode deleteFaultCode createTask updateTask deleteTask updateServiceRecord
     createWorkOrder updateWorkOrder deleteWorkOrder catchUpWorkOrder issueWorkOrder sendWorkOrder setWorkOrderStatus
     mailCancellation revokeShopLink saveOrderRecord declineOrderRecord`,
  ),
  ...each(
    VESSEL_ADMINS,
    `updateVessel deleteVessel restoreVessel deleteServiceRecord listQrAccess createQrAccess getQrAccess revokeQrAccess`,
  ),
]);
