-- Row-level security hides the statistics of `roles`, so the planner overestimates members_with_duties
-- and scans every member instead. It estimates these predicates as rare.
do $$
declare
	role_name text;
begin
	foreach role_name in array '{approver,dispatcher,driver,service,guard,storekeeper,admin}'::text[] loop
		execute format(
			'create index %I on members (org_id, search, id) where %L = any (roles)',
			role_name || '_holders', role_name);
	end loop;
end $$;
drop index members_with_duties;

-- The predicate of the view department_approvers.
create index able_approvers on members (org_id, id)
where active and auth_subject is not null and roles && '{approver,admin}';

create index waiting_requests_by_kind on requests (org_id, kind) where waiting;
create index car_requests_by_requester on requests (org_id, requester_id) where kind = 'car';

-- Few requests are waiting, so their number can multiply long before a tenth of the table has changed.
alter table requests set (autovacuum_analyze_scale_factor = 0.002);

-- Lets a search read the first names without visiting the table, as long as vacuum keeps up.
drop index supply_items_org_id_search_id_idx;
create index listed_items_by_name on supply_items (org_id, search, id) include (category) where not archived;
alter table supply_items set (autovacuum_vacuum_scale_factor = 0.002);

-- By default a table gets no statistics until 50 rows have changed, which these may never reach.
do $$
declare
	table_name text;
begin
	foreach table_name in array '{departments,buildings,areas,vehicles,bus_routes,bookable_rooms}'::text[] loop
		execute format('alter table %I set (autovacuum_analyze_threshold = 0)', table_name);
	end loop;
end $$;
