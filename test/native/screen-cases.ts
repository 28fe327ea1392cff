const selectFirstId = (source) => `select id from ${source} limit 1`;
const selectOwnId = (source) => `select id, member_id as viewer from ${source} limit 1`;
const selectViewer = (key) => `select id as viewer from members where email = '${key}@example.com'`;

/**
 * SQL over the sample organisation, by screen name. Each row is one test case: `viewer` is the
 * member who opens the screen (default: the admin), and the other columns are its path parameters.
 * A screen without path parameters needs no entry.
 */
export const screenCaseQueries = {
	Request: `
		(select distinct on (kind, status) id, requester_id as viewer from requests)
		union all
		(select distinct on (kind) id, null from requests where status = 'submitted')`,

	SupplyItem: selectFirstId("supply_items where not archived"),
	EditSupplyItem: selectFirstId("supply_items where not archived"),
	CountSupplyItem: selectFirstId("supply_items where not archived"),
	RequestSuppliesAgain:
		"select id, requester_id as viewer from requests where kind = 'supply' limit 1",

	Trips: "select member_id as viewer from trips limit 1",
	TripHistory: "select member_id as viewer from trips limit 1",
	Trip: "select distinct on (status) id, member_id as viewer from trips",
	NewTripExpense: selectOwnId("trips where status = 'ended'"),
	EditTripExpense: `
		select trips.id, trip_expenses.id as "expenseId", member_id as viewer
		from trips join trip_expenses on trip_id = trips.id where status = 'ended' limit 1`,
	Voucher: selectFirstId("vouchers"),

	Commute: selectViewer("mei"),
	BusRoute: selectFirstId("bus_routes"),
	EditBusRoute: selectFirstId("bus_routes"),
	BusRun: `select route_id as "routeId", date::text, departure from seat_bookings order by date desc limit 1`,
	PastBusRides: "select member_id as viewer from seat_bookings where status = 'boarded' limit 1",
	BusRide: "select distinct on (status) id, member_id as viewer from seat_bookings",
	BusMode: selectViewer("kofi"),
	DriverJobs: selectViewer("kofi"),
	Dispatch: selectViewer("priya"),
	AssignCar: `select id, (${selectViewer("priya")}) from requests where kind = 'car' and status = 'approved' limit 1`,
	EditVehicle: selectFirstId("vehicles"),
	GateVisits: selectViewer("omar"),
	NewRoomRequest: "select distinct use from bookable_rooms",
	EditBookableRoom: selectFirstId("bookable_rooms"),
	RatingComments: `select target_type as by, subject_id as "subjectId" from ratings where subject_id is not null limit 1`,

	RepairJobs: selectViewer("elena"),
	RepairQuote: selectFirstId("requests where kind = 'repair' and status = 'approved'"),
	Dormitory: "select member_id as viewer from dorm_stays where move_out is null limit 1",
	DormRoom: selectFirstId("dorm_rooms"),
	EditDormRoom: selectFirstId("dorm_rooms"),
	NewDormStay: `select id as "roomId" from dorm_rooms limit 1`,
	EditDormStay: selectFirstId("dorm_stays"),
	FeeBill: selectOwnId("fee_bills where state = 'unpaid'"),
	EditFeeBill: selectFirstId("fee_bills where state = 'unpaid'"),
	EditMenu: selectFirstId("menus order by date desc"),
	MyAccount: selectViewer("mei"),
	StaffAccount: "select member_id as id from staff_accounts limit 1",

	Announcement: selectFirstId("announcements where not withdrawn"),
	EditAnnouncement: selectFirstId("announcements where not withdrawn"),
	AnnouncementNonReaders: selectFirstId("announcements where not withdrawn"),
	Member: selectFirstId("members"),
	EditMember: selectFirstId("members"),
	MemberInvite: selectFirstId("invites"),
	InviteUses: selectFirstId("invites"),
	EditDepartment: selectFirstId("departments"),
	DepartmentMembers: selectFirstId("departments"),
	EditBuilding: selectFirstId("buildings"),
	EditSavedPlace: selectFirstId("saved_places"),
	EditArea: selectFirstId("areas"),
};
