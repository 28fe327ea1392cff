create table credit_limits (
	org_id uuid primary key default current_org() references orgs,
	amount numeric not null check (amount >= 0)
);
call isolate('credit_limits');

-- A member without a row has a balance of zero.
create table staff_accounts (
	org_id uuid not null default current_org(),
	member_id uuid not null,
	balance numeric not null,
	primary key (org_id, member_id),
	foreign key (org_id, member_id) references members
) with (fillfactor = 80);
call isolate('staff_accounts');

create table account_entries (
	org_id uuid not null default current_org(),
	member_id uuid not null,
	id bigint generated always as identity,
	kind text not null,
	reference text not null,
	amount numeric not null,
	balance_after numeric not null,
	paid_for text,
	subject_id uuid,
	payroll_reference text,
	payroll_key text collate "C",
	note text,
	recorded_by uuid not null,
	at timestamptz not null,
	primary key (org_id, member_id, id),
	unique (org_id, reference),
	foreign key (org_id, member_id) references staff_accounts,
	foreign key (org_id, recorded_by) references members,
	check (case when kind in ('payment', 'payout') then amount < 0 else amount > 0 end)
);
create unique index paid_once on account_entries (org_id, subject_id) where kind = 'payment';
create index on account_entries (org_id, subject_id) where kind = 'refund';
create unique index payroll_reference_once on account_entries (org_id, payroll_key, member_id)
	where payroll_key is not null;
call isolate('account_entries');
call append_only('account_entries');
