import auth from "./auth.json";
import common from "./common.json";
import diagnose from "./diagnose.json";
import documents from "./documents.json";
import history from "./history.json";
import home from "./home.json";
import items from "./items.json";
import offline from "./offline.json";
import orders from "./orders.json";
import qr from "./qr.json";
import seats from "./seats.json";
import settings from "./settings.json";
import upkeep from "./upkeep.json";
import vessels from "./vessels.json";

export const fr = {
  auth,
  common,
  diagnose,
  documents,
  history,
  home,
  items,
  offline,
  orders,
  qr,
  seats,
  settings,
  upkeep,
  vessels,
};
