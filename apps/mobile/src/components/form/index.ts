export { FormCheck, FormChoice, FormDate, FormText } from "./fields";
export { FormNumber } from "./form-number";
export { FormPage, FormSheet, SubmitButton, useLeaveGuard } from "./form-page";
export { useSchemaForm, type SchemaForm } from "./use-schema-form";
