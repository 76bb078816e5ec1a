type Permission = { accessType: string; recordType: string };
type TimeRangeFilter = { operator: string; startTime: string; endTime: string };
type NativeRecord = { time?: string; startTime?: string; [field: string]: unknown };
type Bucket = { startTime: string; result: { dataOrigins: string[]; [field: string]: unknown } };
type AggregateRequest = {
  recordType: string;
  timeRangeFilter: TimeRangeFilter;
  dataOriginFilter?: string[];
};

const PAGE_SIZE = 1000;

function createRejection(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** The Kotlin module of react-native-health-connect 4.1.3, as its JavaScript side calls it. */
export class FakeHealthConnectModule {
  sdkStatus = 3;
  grantedTypes: string[] = [];
  /** A read that starts before this instant is refused. */
  earliestReadableTime = "";
  records: Record<string, NativeRecord[]> = {};
  /** Keyed by record type, or by `<record type> <data origin>` for a filtered request. */
  buckets: Record<string, Bucket[]> = {};
  readonly aggregateRequests: AggregateRequest[] = [];
  readonly permissionRequests: Permission[][] = [];
  private isInitialized = false;

  async getSdkStatus() {
    return this.sdkStatus;
  }

  async initialize() {
    this.isInitialized = true;
    return true;
  }

  async getGrantedPermissions(): Promise<Permission[]> {
    this.requireClient();
    return this.grantedTypes.map((recordType) => ({ accessType: "read", recordType }));
  }

  /** Resolves as a canceled permission screen does. */
  async requestPermission(permissions: Permission[]): Promise<Permission[]> {
    this.requireClient();
    this.permissionRequests.push(permissions);
    return [];
  }

  async readRecords(
    recordType: string,
    { timeRangeFilter, pageToken }: { timeRangeFilter: TimeRangeFilter; pageToken?: string },
  ) {
    this.requireAccess(recordType, timeRangeFilter);
    if (pageToken === "") throw createRejection("ARGUMENT_VALIDATION_ERROR");
    const records = (this.records[recordType] ?? []).filter((record) => {
      const time = record.time ?? record.startTime ?? "";
      return time >= timeRangeFilter.startTime && time < timeRangeFilter.endTime;
    });
    const endIndex = Number(pageToken ?? 0) + PAGE_SIZE;
    return {
      records: records.slice(endIndex - PAGE_SIZE, endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : "",
    };
  }

  async aggregateGroupByPeriod(request: AggregateRequest) {
    this.requireAccess(request.recordType, request.timeRangeFilter);
    this.aggregateRequests.push(request);
    return this.buckets[[request.recordType, ...(request.dataOriginFilter ?? [])].join(" ")] ?? [];
  }

  private requireClient(): void {
    if (!this.isInitialized) throw createRejection("CLIENT_NOT_INITIALIZED");
  }

  private requireAccess(recordType: string, { startTime }: TimeRangeFilter): void {
    this.requireClient();
    if (!this.grantedTypes.includes(recordType) || startTime < this.earliestReadableTime) {
      throw createRejection("PERMISSION_ERROR");
    }
  }
}
