-- CreateSchema
CREATE SCHEMA IF NOT EXISTS "public";

-- CreateEnum
CREATE TYPE "SessionStatus" AS ENUM ('open', 'resolved', 'dispatched', 'closed');

-- CreateEnum
CREATE TYPE "MessageRole" AS ENUM ('user', 'assistant');

-- CreateEnum
CREATE TYPE "Grounding" AS ENUM ('manual', 'not_in_manual', 'no_manual', 'manual_unreadable');

-- CreateEnum
CREATE TYPE "ReplyEngine" AS ENUM ('built_in', 'model');

-- CreateEnum
CREATE TYPE "Urgency" AS ENUM ('low', 'normal', 'urgent');

-- CreateEnum
CREATE TYPE "WorkOrderStatus" AS ENUM ('draft', 'issued', 'sent', 'in_progress', 'completed', 'cancelled');

-- CreateEnum
CREATE TYPE "Certainty" AS ENUM ('suspected', 'confirmed', 'not_found');

-- CreateEnum
CREATE TYPE "PaperSize" AS ENUM ('A4', 'Letter');

-- CreateEnum
CREATE TYPE "OrderRecordState" AS ENUM ('offered', 'saved', 'declined');

-- CreateEnum
CREATE TYPE "DocumentKind" AS ENUM ('manual', 'brochure', 'factory_guide', 'schematic', 'plumbing', 'invoice', 'warranty', 'receipt');

-- CreateEnum
CREATE TYPE "IndexStatus" AS ENUM ('pending', 'ready', 'unreadable', 'skipped');

-- CreateEnum
CREATE TYPE "UnreadableReason" AS ENUM ('password', 'damaged', 'too_long', 'no_text');

-- CreateEnum
CREATE TYPE "Plan" AS ENUM ('free', 'pro', 'fleet');

-- CreateEnum
CREATE TYPE "Role" AS ENUM ('admin', 'member', 'contractor');

-- CreateEnum
CREATE TYPE "SeatStatus" AS ENUM ('invited', 'active', 'revoked');

-- CreateEnum
CREATE TYPE "SeatAction" AS ENUM ('invited', 'resent', 'accepted', 'changed', 'cancelled', 'revoked', 'left');

-- CreateEnum
CREATE TYPE "EquipmentCategory" AS ENUM ('propulsion', 'generator', 'hvac_chiller', 'bilge', 'inverter_electrical', 'navigation_radar', 'thruster', 'watermaker', 'plumbing', 'other');

-- CreateEnum
CREATE TYPE "QrScope" AS ENUM ('specs', 'specs_docs');

-- CreateTable
CREATE TABLE "User" (
    "id" UUID NOT NULL,
    "email" TEXT NOT NULL,
    "passwordHash" TEXT,
    "displayName" TEXT NOT NULL DEFAULT '',
    "locale" TEXT,
    "helmTheme" BOOLEAN NOT NULL DEFAULT false,
    "emailProven" BOOLEAN NOT NULL DEFAULT false,
    "purgeAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "User_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "SignIn" (
    "tokenHash" TEXT NOT NULL,
    "userId" UUID NOT NULL,
    "mailedAt" TIMESTAMPTZ(3),
    "lastUsedAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "SignIn_pkey" PRIMARY KEY ("tokenHash")
);

-- CreateTable
CREATE TABLE "MagicLink" (
    "tokenHash" TEXT NOT NULL,
    "email" TEXT NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "MagicLink_pkey" PRIMARY KEY ("tokenHash")
);

-- CreateTable
CREATE TABLE "Job" (
    "id" UUID NOT NULL,
    "kind" TEXT NOT NULL,
    "subject" TEXT,
    "workspaceId" UUID,
    "payload" JSONB NOT NULL,
    "runAt" TIMESTAMPTZ(3) NOT NULL,
    "claimId" UUID,
    "attempts" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "Job_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "RateCounter" (
    "key" TEXT NOT NULL,
    "count" INTEGER NOT NULL,
    "windowEnd" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "RateCounter_pkey" PRIMARY KEY ("key")
);

-- CreateTable
CREATE TABLE "IdempotentReply" (
    "userId" UUID NOT NULL,
    "key" TEXT NOT NULL,
    "requestHash" TEXT NOT NULL,
    "reply" TEXT,
    "grants" JSONB NOT NULL,
    "workspaceId" UUID,
    "vesselId" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "IdempotentReply_pkey" PRIMARY KEY ("userId","key")
);

-- CreateTable
CREATE TABLE "Change" (
    "vesselId" UUID NOT NULL,
    "tableName" TEXT NOT NULL,
    "rowId" UUID NOT NULL,
    "seq" INTEGER NOT NULL,

    CONSTRAINT "Change_pkey" PRIMARY KEY ("vesselId","tableName","rowId")
);

-- CreateTable
CREATE TABLE "DiagnosticSession" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "equipmentId" UUID,
    "symptom" TEXT NOT NULL,
    "faultCode" TEXT,
    "status" "SessionStatus" NOT NULL DEFAULT 'open',
    "resolution" TEXT NOT NULL DEFAULT '',
    "resolvedAt" TIMESTAMPTZ(3),
    "serviceRecordId" UUID,
    "createdBy" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "DiagnosticSession_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ChatMessage" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "sessionId" UUID NOT NULL,
    "position" INTEGER NOT NULL,
    "role" "MessageRole" NOT NULL,
    "text" TEXT NOT NULL,
    "photoKeys" TEXT[] DEFAULT ARRAY[]::TEXT[],
    "answers" JSONB NOT NULL DEFAULT '[]',
    "choice" TEXT,
    "notEmergency" BOOLEAN NOT NULL DEFAULT false,
    "replyTo" UUID,
    "blocks" JSONB NOT NULL DEFAULT '[]',
    "citations" JSONB NOT NULL DEFAULT '[]',
    "grounding" "Grounding",
    "engine" "ReplyEngine",
    "progress" JSONB,
    "createdBy" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "ChatMessage_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "RepairShop" (
    "id" UUID NOT NULL,
    "workspaceId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "email" TEXT,
    "phone" TEXT,
    "language" TEXT,
    "deletedAt" TIMESTAMPTZ(3),

    CONSTRAINT "RepairShop_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "WorkOrder" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "sessionId" UUID NOT NULL,
    "shopId" UUID,
    "equipmentId" UUID,
    "faultSummary" TEXT NOT NULL,
    "codes" JSONB NOT NULL DEFAULT '[]',
    "checks" JSONB NOT NULL DEFAULT '[]',
    "rootCause" TEXT NOT NULL DEFAULT '',
    "certainty" "Certainty" NOT NULL DEFAULT 'not_found',
    "parts" JSONB NOT NULL DEFAULT '[]',
    "tools" TEXT[] DEFAULT ARRAY[]::TEXT[],
    "photoKeys" TEXT[] DEFAULT ARRAY[]::TEXT[],
    "urgency" "Urgency" NOT NULL DEFAULT 'normal',
    "citations" JSONB NOT NULL DEFAULT '[]',
    "playbookPhrases" JSONB NOT NULL DEFAULT '[]',
    "drafted" JSONB NOT NULL DEFAULT '{}',
    "draftLanguage" TEXT NOT NULL DEFAULT 'en',
    "messagesRead" INTEGER NOT NULL DEFAULT 0,
    "photosRead" INTEGER NOT NULL DEFAULT 0,
    "location" TEXT NOT NULL DEFAULT '',
    "accessNotes" TEXT NOT NULL DEFAULT '',
    "contactName" TEXT NOT NULL DEFAULT '',
    "contactPhone" TEXT NOT NULL DEFAULT '',
    "contactEmail" TEXT NOT NULL DEFAULT '',
    "approver" TEXT NOT NULL DEFAULT '',
    "wantedBy" TEXT,
    "underWarranty" BOOLEAN NOT NULL DEFAULT false,
    "estimateFirst" BOOLEAN NOT NULL DEFAULT false,
    "withManualPages" BOOLEAN NOT NULL DEFAULT false,
    "paper" "PaperSize" NOT NULL DEFAULT 'A4',
    "status" "WorkOrderStatus" NOT NULL DEFAULT 'draft',
    "number" TEXT,
    "revision" INTEGER NOT NULL DEFAULT 0,
    "revising" BOOLEAN NOT NULL DEFAULT false,
    "version" INTEGER NOT NULL DEFAULT 0,
    "pdfKey" TEXT,
    "sentRevision" INTEGER,
    "mail" JSONB,
    "linkToken" TEXT,
    "closedAt" TIMESTAMPTZ(3),
    "shopReport" JSONB,
    "recordState" "OrderRecordState",
    "serviceRecordId" UUID,
    "fieldTimes" JSONB NOT NULL DEFAULT '{}',
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "updatedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "WorkOrder_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "WorkOrderRevision" (
    "orderId" UUID NOT NULL,
    "revision" INTEGER NOT NULL,
    "pdfKey" TEXT NOT NULL,
    "language" TEXT NOT NULL,
    "sheet" JSONB NOT NULL,
    "unprintable" TEXT NOT NULL,
    "issuedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "WorkOrderRevision_pkey" PRIMARY KEY ("orderId","revision")
);

-- CreateTable
CREATE TABLE "WorkOrderEvent" (
    "id" UUID NOT NULL,
    "orderId" UUID NOT NULL,
    "kind" TEXT NOT NULL,
    "userId" UUID,
    "shopName" TEXT,
    "revision" INTEGER NOT NULL,
    "detail" TEXT NOT NULL DEFAULT '',
    "at" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "WorkOrderEvent_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "WorkOrderCounter" (
    "workspaceId" UUID NOT NULL,
    "year" INTEGER NOT NULL,
    "last" INTEGER NOT NULL DEFAULT 0,
    "leaseId" UUID,
    "leaseEndsAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "WorkOrderCounter_pkey" PRIMARY KEY ("workspaceId","year")
);

-- CreateTable
CREATE TABLE "Document" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "equipmentIds" UUID[] DEFAULT ARRAY[]::UUID[],
    "kind" "DocumentKind" NOT NULL,
    "title" TEXT NOT NULL,
    "fileKey" TEXT NOT NULL,
    "mimeType" TEXT NOT NULL,
    "sizeBytes" INTEGER NOT NULL,
    "sha256" TEXT NOT NULL,
    "attachment" BOOLEAN NOT NULL DEFAULT false,
    "indexStatus" "IndexStatus" NOT NULL DEFAULT 'pending',
    "unreadableReason" "UnreadableReason",
    "pageCount" INTEGER,
    "pagesRead" INTEGER NOT NULL DEFAULT 0,
    "uploadedBy" UUID,
    "uploadedAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Document_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "DocumentThumbnail" (
    "documentId" UUID NOT NULL,
    "jpeg" BYTEA NOT NULL,

    CONSTRAINT "DocumentThumbnail_pkey" PRIMARY KEY ("documentId")
);

-- CreateTable
CREATE TABLE "Photo" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "fileKey" TEXT NOT NULL,
    "width" INTEGER NOT NULL,
    "height" INTEGER NOT NULL,
    "printKey" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Photo_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Workspace" (
    "id" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "plan" "Plan" NOT NULL DEFAULT 'free',
    "purgeAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Workspace_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Vessel" (
    "id" UUID NOT NULL,
    "workspaceId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "type" TEXT NOT NULL DEFAULT '',
    "lengthM" DOUBLE PRECISION,
    "buildYear" INTEGER,
    "hullId" TEXT NOT NULL DEFAULT '',
    "homePort" TEXT NOT NULL DEFAULT '',
    "fieldTimes" JSONB NOT NULL DEFAULT '{}',
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "deletedAt" TIMESTAMPTZ(3),

    CONSTRAINT "Vessel_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Seat" (
    "id" UUID NOT NULL,
    "workspaceId" UUID NOT NULL,
    "userId" UUID,
    "inviteEmail" TEXT NOT NULL,
    "role" "Role" NOT NULL,
    "vesselIds" UUID[] DEFAULT ARRAY[]::UUID[],
    "status" "SeatStatus" NOT NULL,
    "endsAt" TIMESTAMPTZ(3),
    "inviteTokenHash" TEXT,
    "inviteExpiresAt" TIMESTAMPTZ(3),
    "inviterSeatId" UUID,
    "mailFailed" BOOLEAN NOT NULL DEFAULT false,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Seat_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "SeatEvent" (
    "id" UUID NOT NULL,
    "seatId" UUID NOT NULL,
    "actorId" UUID,
    "action" "SeatAction" NOT NULL,
    "role" "Role" NOT NULL,
    "vesselIds" UUID[],
    "endsAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "SeatEvent_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Equipment" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "category" "EquipmentCategory" NOT NULL,
    "name" TEXT NOT NULL DEFAULT '',
    "maker" TEXT NOT NULL,
    "model" TEXT NOT NULL,
    "serial" TEXT NOT NULL DEFAULT '',
    "specNumber" TEXT NOT NULL DEFAULT '',
    "compartment" TEXT NOT NULL DEFAULT '',
    "installDate" TEXT,
    "runHours" DOUBLE PRECISION,
    "runHoursAt" TIMESTAMPTZ(3),
    "readings" JSONB NOT NULL DEFAULT '[]',
    "fluidCapacities" JSONB NOT NULL DEFAULT '[]',
    "notes" TEXT NOT NULL DEFAULT '',
    "fieldTimes" JSONB NOT NULL DEFAULT '{}',
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "deletedAt" TIMESTAMPTZ(3),

    CONSTRAINT "Equipment_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "HourReading" (
    "id" UUID NOT NULL,
    "equipmentId" UUID NOT NULL,
    "hours" DOUBLE PRECISION NOT NULL,
    "readAt" TIMESTAMPTZ(3) NOT NULL,
    "meterReplaced" BOOLEAN NOT NULL DEFAULT false,
    "withdrawnAt" TIMESTAMPTZ(3),

    CONSTRAINT "HourReading_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "FaultCode" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "equipmentId" UUID NOT NULL,
    "code" TEXT NOT NULL,
    "meaning" TEXT NOT NULL,
    "fieldTimes" JSONB NOT NULL DEFAULT '{}',
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "deletedAt" TIMESTAMPTZ(3),

    CONSTRAINT "FaultCode_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "MaintenanceTask" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "equipmentId" UUID NOT NULL,
    "title" TEXT NOT NULL,
    "intervalHours" DOUBLE PRECISION,
    "intervalMonths" INTEGER,
    "torqueSpecs" TEXT NOT NULL DEFAULT '',
    "partNumbers" TEXT[] DEFAULT ARRAY[]::TEXT[],
    "procedure" TEXT NOT NULL DEFAULT '',
    "lastDoneDate" TEXT,
    "lastDoneHours" DOUBLE PRECISION,
    "lastDoneHoursAt" TIMESTAMPTZ(3),
    "watchFrom" TEXT NOT NULL DEFAULT '',
    "fieldTimes" JSONB NOT NULL DEFAULT '{}',
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "deletedAt" TIMESTAMPTZ(3),

    CONSTRAINT "MaintenanceTask_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ServiceRecord" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "equipmentId" UUID,
    "equipmentName" TEXT NOT NULL DEFAULT '',
    "date" TEXT NOT NULL,
    "vendor" TEXT NOT NULL DEFAULT '',
    "description" TEXT NOT NULL,
    "cost" TEXT,
    "currency" TEXT,
    "documentIds" UUID[] DEFAULT ARRAY[]::UUID[],
    "notes" TEXT[] DEFAULT ARRAY[]::TEXT[],
    "noteStamps" JSONB NOT NULL DEFAULT '[]',
    "fieldTimes" JSONB NOT NULL DEFAULT '{}',
    "createdBy" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "deletedAt" TIMESTAMPTZ(3),

    CONSTRAINT "ServiceRecord_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "QrAccess" (
    "id" UUID NOT NULL,
    "vesselId" UUID NOT NULL,
    "token" TEXT NOT NULL,
    "scope" "QrScope" NOT NULL,
    "expiresAt" TIMESTAMPTZ(3),
    "revokedAt" TIMESTAMPTZ(3),
    "lastScanAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "QrAccess_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "History" (
    "id" UUID NOT NULL,

    CONSTRAINT "History_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "BackupHold" (
    "id" UUID NOT NULL,
    "until" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "BackupHold_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "DocumentPage" (
    "documentId" UUID NOT NULL,
    "page" INTEGER NOT NULL,
    "language" TEXT NOT NULL,
    "blocks" TEXT NOT NULL,
    "awaitsOcr" BOOLEAN NOT NULL,

    CONSTRAINT "DocumentPage_pkey" PRIMARY KEY ("documentId","page")
);

-- CreateTable
CREATE TABLE "DocumentIndex" (
    "id" UUID NOT NULL,
    "documentId" UUID NOT NULL,
    "terms" TEXT NOT NULL,
    "postings" BYTEA NOT NULL,
    "pages" JSONB NOT NULL,

    CONSTRAINT "DocumentIndex_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "User_email_key" ON "User"("email");

-- CreateIndex
CREATE INDEX "SignIn_userId_idx" ON "SignIn"("userId");

-- CreateIndex
CREATE INDEX "MagicLink_email_idx" ON "MagicLink"("email");

-- CreateIndex
CREATE INDEX "Job_kind_runAt_idx" ON "Job"("kind", "runAt");

-- CreateIndex
CREATE INDEX "Job_subject_idx" ON "Job"("subject");

-- CreateIndex
CREATE INDEX "IdempotentReply_createdAt_idx" ON "IdempotentReply"("createdAt");

-- CreateIndex
CREATE UNIQUE INDEX "Change_vesselId_seq_key" ON "Change"("vesselId", "seq");

-- CreateIndex
CREATE INDEX "DiagnosticSession_vesselId_id_idx" ON "DiagnosticSession"("vesselId", "id");

-- CreateIndex
CREATE UNIQUE INDEX "ChatMessage_replyTo_key" ON "ChatMessage"("replyTo");

-- CreateIndex
CREATE UNIQUE INDEX "ChatMessage_sessionId_position_key" ON "ChatMessage"("sessionId", "position");

-- CreateIndex
CREATE INDEX "RepairShop_workspaceId_id_idx" ON "RepairShop"("workspaceId", "id");

-- CreateIndex
CREATE UNIQUE INDEX "WorkOrder_linkToken_key" ON "WorkOrder"("linkToken");

-- CreateIndex
CREATE INDEX "WorkOrder_vesselId_id_idx" ON "WorkOrder"("vesselId", "id");

-- CreateIndex
CREATE INDEX "WorkOrder_sessionId_idx" ON "WorkOrder"("sessionId");

-- CreateIndex
CREATE INDEX "WorkOrder_shopId_idx" ON "WorkOrder"("shopId");

-- CreateIndex
CREATE INDEX "WorkOrderEvent_orderId_idx" ON "WorkOrderEvent"("orderId");

-- CreateIndex
CREATE INDEX "WorkOrderEvent_userId_idx" ON "WorkOrderEvent"("userId");

-- CreateIndex
CREATE INDEX "Document_vesselId_id_idx" ON "Document"("vesselId", "id");

-- CreateIndex
CREATE INDEX "Photo_vesselId_idx" ON "Photo"("vesselId");

-- CreateIndex
CREATE INDEX "Vessel_workspaceId_idx" ON "Vessel"("workspaceId");

-- CreateIndex
CREATE UNIQUE INDEX "Seat_inviteTokenHash_key" ON "Seat"("inviteTokenHash");

-- CreateIndex
CREATE INDEX "Seat_workspaceId_idx" ON "Seat"("workspaceId");

-- CreateIndex
CREATE INDEX "Seat_userId_idx" ON "Seat"("userId");

-- CreateIndex
CREATE INDEX "SeatEvent_seatId_idx" ON "SeatEvent"("seatId");

-- CreateIndex
CREATE INDEX "Equipment_vesselId_id_idx" ON "Equipment"("vesselId", "id");

-- CreateIndex
CREATE INDEX "Equipment_vesselId_category_id_idx" ON "Equipment"("vesselId", "category", "id");

-- CreateIndex
CREATE INDEX "HourReading_equipmentId_readAt_idx" ON "HourReading"("equipmentId", "readAt");

-- CreateIndex
CREATE INDEX "FaultCode_vesselId_id_idx" ON "FaultCode"("vesselId", "id");

-- CreateIndex
CREATE INDEX "FaultCode_equipmentId_idx" ON "FaultCode"("equipmentId");

-- CreateIndex
CREATE INDEX "MaintenanceTask_vesselId_id_idx" ON "MaintenanceTask"("vesselId", "id");

-- CreateIndex
CREATE INDEX "MaintenanceTask_vesselId_watchFrom_idx" ON "MaintenanceTask"("vesselId", "watchFrom");

-- CreateIndex
CREATE INDEX "MaintenanceTask_equipmentId_idx" ON "MaintenanceTask"("equipmentId");

-- CreateIndex
CREATE INDEX "ServiceRecord_vesselId_date_id_idx" ON "ServiceRecord"("vesselId", "date", "id");

-- CreateIndex
CREATE INDEX "ServiceRecord_equipmentId_date_id_idx" ON "ServiceRecord"("equipmentId", "date", "id");

-- CreateIndex
CREATE UNIQUE INDEX "QrAccess_token_key" ON "QrAccess"("token");

-- CreateIndex
CREATE INDEX "QrAccess_vesselId_id_idx" ON "QrAccess"("vesselId", "id");

-- CreateIndex
CREATE UNIQUE INDEX "DocumentIndex_documentId_key" ON "DocumentIndex"("documentId");

-- AddForeignKey
ALTER TABLE "SignIn" ADD CONSTRAINT "SignIn_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "IdempotentReply" ADD CONSTRAINT "IdempotentReply_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "IdempotentReply" ADD CONSTRAINT "IdempotentReply_workspaceId_fkey" FOREIGN KEY ("workspaceId") REFERENCES "Workspace"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "IdempotentReply" ADD CONSTRAINT "IdempotentReply_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Change" ADD CONSTRAINT "Change_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "DiagnosticSession" ADD CONSTRAINT "DiagnosticSession_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ChatMessage" ADD CONSTRAINT "ChatMessage_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES "DiagnosticSession"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "RepairShop" ADD CONSTRAINT "RepairShop_workspaceId_fkey" FOREIGN KEY ("workspaceId") REFERENCES "Workspace"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "WorkOrder" ADD CONSTRAINT "WorkOrder_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "WorkOrder" ADD CONSTRAINT "WorkOrder_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES "DiagnosticSession"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "WorkOrder" ADD CONSTRAINT "WorkOrder_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES "RepairShop"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "WorkOrderRevision" ADD CONSTRAINT "WorkOrderRevision_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "WorkOrder"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "WorkOrderEvent" ADD CONSTRAINT "WorkOrderEvent_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "WorkOrder"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "WorkOrderEvent" ADD CONSTRAINT "WorkOrderEvent_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "WorkOrderCounter" ADD CONSTRAINT "WorkOrderCounter_workspaceId_fkey" FOREIGN KEY ("workspaceId") REFERENCES "Workspace"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Document" ADD CONSTRAINT "Document_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "DocumentThumbnail" ADD CONSTRAINT "DocumentThumbnail_documentId_fkey" FOREIGN KEY ("documentId") REFERENCES "Document"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Photo" ADD CONSTRAINT "Photo_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Vessel" ADD CONSTRAINT "Vessel_workspaceId_fkey" FOREIGN KEY ("workspaceId") REFERENCES "Workspace"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Seat" ADD CONSTRAINT "Seat_workspaceId_fkey" FOREIGN KEY ("workspaceId") REFERENCES "Workspace"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Seat" ADD CONSTRAINT "Seat_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "SeatEvent" ADD CONSTRAINT "SeatEvent_seatId_fkey" FOREIGN KEY ("seatId") REFERENCES "Seat"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "SeatEvent" ADD CONSTRAINT "SeatEvent_actorId_fkey" FOREIGN KEY ("actorId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Equipment" ADD CONSTRAINT "Equipment_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "HourReading" ADD CONSTRAINT "HourReading_equipmentId_fkey" FOREIGN KEY ("equipmentId") REFERENCES "Equipment"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "FaultCode" ADD CONSTRAINT "FaultCode_equipmentId_fkey" FOREIGN KEY ("equipmentId") REFERENCES "Equipment"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "MaintenanceTask" ADD CONSTRAINT "MaintenanceTask_equipmentId_fkey" FOREIGN KEY ("equipmentId") REFERENCES "Equipment"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ServiceRecord" ADD CONSTRAINT "ServiceRecord_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "QrAccess" ADD CONSTRAINT "QrAccess_vesselId_fkey" FOREIGN KEY ("vesselId") REFERENCES "Vessel"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "DocumentPage" ADD CONSTRAINT "DocumentPage_documentId_fkey" FOREIGN KEY ("documentId") REFERENCES "Document"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "DocumentIndex" ADD CONSTRAINT "DocumentIndex_documentId_fkey" FOREIGN KEY ("documentId") REFERENCES "Document"("id") ON DELETE CASCADE ON UPDATE CASCADE;
