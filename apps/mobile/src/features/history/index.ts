export { BillFields, useBlankBill } from "./components/bill-fields";
export { ItemRecords } from "./components/item-records";
