/** A new organisation: Mei works in Assembly, Daniel approves for it, Tomás keeps the store. */
export async function staffedOrg(server, details = {}) {
	const org = await server.foundOrg(details);
	const { admin, hire } = org;
	const assembly = await admin.createDepartment({ body: { name: "Assembly" } });
	const [mei, daniel, tomas] = await Promise.all([
		hire({ name: "Mei Lin", departmentId: assembly.id }),
		hire({ name: "Daniel Okafor", roles: ["approver"], departmentId: assembly.id }),
		hire({ name: "Tomás Ferreira", roles: ["storekeeper"] }),
	]);
	await admin.updateDepartment({ params: assembly, body: { approverId: daniel.id } });

	const addItem = (name, stock, more = {}) =>
		tomas.createSupplyItem({ body: { name, stock, category: "office", unit: "box", ...more } });

	/** Takes lines as `[item, qty]`. */
	const ask = (person, ...lines) =>
		person.createSupplyRequest({
			body: {
				reason: "Line 2 changeover",
				lines: lines.map(([item, qty]) => ({ itemId: item.id, qty })),
			},
		});

	return { ...org, assembly, mei, daniel, tomas, addItem, ask };
}
