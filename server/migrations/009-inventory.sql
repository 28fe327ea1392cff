-- Reports read monthly totals, so that their time doesn't grow with the ledger. Adding to a
-- department's total on approval would make its approvals wait in line, so use is first noted in
-- a table that only grows, and a sweep moves it into the totals. Reports read both.

create table untotalled_supply_use (
	org_id uuid not null default current_org(),
	month date not null,
	department_id uuid,
	item_id uuid not null,
	recipient_id uuid,
	qty int not null,
	unit_cost numeric
);
call isolate('untotalled_supply_use');

create function note_supply_use() returns trigger language plpgsql as $$
begin
	insert into untotalled_supply_use
	select org_id, date_trunc('month', at at time zone orgs.time_zone), department_id, item_id, recipient_id, used, unit_cost
	from added join orgs on orgs.id = added.org_id
	where used <> 0;
	return null;
end $$;

create trigger note_supply_use after insert on stock_movements referencing new table as added
execute function note_supply_use();

-- A cost as a whole number, for ranking only. Sums of it are faster than sums of numeric, and
-- don't depend on the order of the rows.
create function to_cost_key(cost numeric) returns float8 language sql immutable parallel safe
return round(cost * 10000);

create table supply_use_totals (
	org_id uuid not null default current_org(),
	-- A department, or the organisation itself for all of its use.
	scope_id uuid not null,
	grouped_by text collate "C" not null,
	month date not null,
	-- The department, item or person. The nil UUID stands for none.
	subject_id uuid not null,
	qty bigint not null,
	cost numeric not null,
	unpriced_qty bigint not null,
	cost_key float8 generated always as (to_cost_key(cost)) stored,
	primary key (org_id, scope_id, grouped_by, month, subject_id)
) with (fillfactor = 90);
call isolate('supply_use_totals');

-- What some use adds to each total that it counts towards.
create function shares_of(noted untotalled_supply_use) returns setof supply_use_totals
language sql immutable parallel safe as $$
	select noted.org_id, scope_id, grouped_by, noted.month,
		coalesce(subject_id, '00000000-0000-0000-0000-000000000000'),
		noted.qty::bigint,
		coalesce(noted.qty * noted.unit_cost, 0),
		case when noted.unit_cost is null then noted.qty else 0 end::bigint,
		to_cost_key(coalesce(noted.qty * noted.unit_cost, 0))
	from (values (noted.org_id), (noted.department_id)) scope (scope_id),
		(values ('department', noted.department_id), ('item', noted.item_id), ('person', noted.recipient_id))
			subject (grouped_by, subject_id)
	where scope_id is not null
$$;

create view supply_use with (security_invoker) as
select * from supply_use_totals
union all
select share.* from untotalled_supply_use noted, shares_of(noted) share;

-- Moves up to batch_size rows (all, if it is null) into the totals, and returns their count.
create function total_supply_use(batch_size int) returns bigint language sql set work_mem = '64MB' as $$
	with taken as (
		delete from untotalled_supply_use noted
		where ctid = any (array(select ctid from untotalled_supply_use limit batch_size))
		returning noted),
	totalled as (
		insert into supply_use_totals as total
		select org_id, scope_id, grouped_by, month, subject_id, sum(qty), sum(cost), sum(unpriced_qty)
		from taken, shares_of(noted)
		group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5
		on conflict (org_id, scope_id, grouped_by, month, subject_id) do update set
			qty = total.qty + excluded.qty,
			cost = total.cost + excluded.cost,
			unpriced_qty = total.unpriced_qty + excluded.unpriced_qty)
	select count(*) from taken
$$;
